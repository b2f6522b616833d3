import { isolateLtr } from '../../i18n/format-context';
import { useFormatter } from '../../i18n/formatter';
import { useTheme } from '../../ui/theme';

/** "1.00 g". Trailing zeros stay, so that a live value keeps its width. */
export function useFormatG(): (valueG: number) => string {
  const { formatDecimal } = useFormatter();
  const { direction } = useTheme();
  return (valueG) => isolateLtr(`${formatDecimal(valueG, 2, 2)}\u00a0g`, direction);
}
