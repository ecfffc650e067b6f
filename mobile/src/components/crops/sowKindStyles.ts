import type { SowKind } from '@plotling/core/catalogue/cropSchema';
import type { ColorName } from '../../theme/colors';
import type { IconName } from '../ui/Icon';

export const SOW_KIND_STYLES: Record<SowKind, { icon: IconName; color: ColorName }> = {
  sowIndoors: { icon: 'home', color: 'violet' },
  sowOutdoors: { icon: 'leaf', color: 'leaf' },
  transplant: { icon: 'arrow-down-circle', color: 'terracotta' },
};
