import type { ReactElement } from 'react';
import { sizes } from '../../theme/spacing';
import { CropIllustration } from '../illustrations/CropIllustration';
import { Row } from '../ui/Row';

const CENTRE_SIZE = 1.4 * sizes.control;

export function CropTrio(): ReactElement {
  return (
    <Row gap="none" align="flex-end" justify="center">
      <CropIllustration cropId="carrot" size={sizes.control} />
      <CropIllustration cropId="lettuce" size={CENTRE_SIZE} />
      <CropIllustration cropId="strawberry" size={sizes.control} />
    </Row>
  );
}
