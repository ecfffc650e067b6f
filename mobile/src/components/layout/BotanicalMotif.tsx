import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCENE_ASSETS } from '../../../assets/illustrations/scenes';
import { Illustration } from '../illustrations/Illustration';

export function BotanicalMotif(): ReactElement {
  return (
    <View style={styles.corner}>
      <Illustration asset={SCENE_ASSETS.motif} width={128} height={112} />
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});
