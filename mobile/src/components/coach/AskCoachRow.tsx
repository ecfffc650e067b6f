import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

/** One row of a `ListCard`, which opens the Coach tab with `question` as its draft. */
export function AskCoachRow({ question }: { question: string }): ReactElement {
  const { t } = useTranslation('coach');
  const navigation = useNavigation();
  return (
    <ListRow
      title={t('ask')}
      subtitle={question}
      leading={<IconTile icon="chatbubble-ellipses" />}
      onPress={() => navigation.navigate('Tabs', { screen: 'Coach', params: { question } }, { pop: true })}
    />
  );
}
