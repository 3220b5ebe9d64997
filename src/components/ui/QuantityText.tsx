import { Fragment } from 'react';

import type { TextVariant } from '../../theme/tokens';
import type { QuantityPart } from '../../utils/quantityFormatter';

import { AppText, type AppTextProps } from './AppText';

interface QuantityTextProps extends AppTextProps {
  parts: readonly QuantityPart[];
  unitVariant?: TextVariant;
}

/** Large numbers with small units: "946 g", "2 lb 1.25 oz". */
export function QuantityText({
  parts,
  variant = 'largeTitle',
  unitVariant = 'detail',
  isCompact = variant === 'display',
  ...props
}: QuantityTextProps) {
  return (
    <AppText variant={variant} isCompact={isCompact} {...props}>
      {parts.map(({ value, unit }, index) => (
        <Fragment key={unit}>
          {value}
          {unit !== '' && (
            <AppText variant={unitVariant} color="textSecondary" isCompact={isCompact} style={UNIT_STYLE}>
              {index < parts.length - 1 ? ` ${unit} ` : ` ${unit}`}
            </AppText>
          )}
        </Fragment>
      ))}
    </AppText>
  );
}

// On Android the line height of a nested span applies to the whole line, and would clip the number.
const UNIT_STYLE = { lineHeight: undefined, letterSpacing: 0 };
