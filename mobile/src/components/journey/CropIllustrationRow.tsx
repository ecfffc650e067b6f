import type { ReactElement } from 'react';
import { sizes } from '../../theme/spacing';
import { CropIllustration } from '../illustrations/CropIllustration';
import { Row } from '../ui/Row';

const MAXIMUM_CROP_COUNT = 4;

export function CropIllustrationRow({ cropIds }: { cropIds: readonly string[] }): ReactElement {
  return (
    <Row gap="xs">
      {cropIds.slice(0, MAXIMUM_CROP_COUNT).map((cropId) => (
        <CropIllustration key={cropId} cropId={cropId} size={sizes.iconLarge} />
      ))}
    </Row>
  );
}
