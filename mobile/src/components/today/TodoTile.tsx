import type { Todo } from '@plotling/core/care/todo';
import type { ReactElement } from 'react';
import { sizes } from '../../theme/spacing';
import { CropTile } from '../illustrations/CropTile';
import { IconTile } from '../ui/IconTile';
import { getTodoArtwork } from './todoArtwork';

export function TodoTile({ todo }: { todo: Todo }): ReactElement | undefined {
  if (todo.kind === 'routine') return <IconTile icon="repeat" />;
  if (todo.kind === 'planting')
    return todo.plants[0] && <CropTile cropId={todo.plants[0].cropId} size={sizes.tile} />;
  const { icon, tone } = getTodoArtwork(todo);
  return <IconTile icon={icon} tone={tone} />;
}
