import { getWeatherKind } from '@seasick/core/logbook';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../../i18n/formatter';
import { Card } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { WEATHER_GLYPHS } from '../../../ui/marine/weather-icon';
import { ModalScreen } from '../../../ui/modal-screen';
import { Text } from '../../../ui/text';
import { TextField } from '../../../ui/text-field';
import { searchWeatherCodes } from './search-weather-codes';

interface WeatherCodePickerProps {
  selectedCode: number | null;
  onSelect: (wmoCode: number | null) => void;
  onClose: () => void;
}

export function WeatherCodePicker({
  selectedCode,
  onSelect,
  onClose,
}: WeatherCodePickerProps): ReactNode {
  const { t } = useTranslation();
  const { formatWeatherCode } = useFormatter();
  const [query, setQuery] = useState('');
  const codes = searchWeatherCodes(query, formatWeatherCode);
  const title = t('fields.labels.wmoCode');

  return (
    <ModalScreen title={title} onBack={onClose}>
      <TextField
        label={t('logbook.weatherCode.search')}
        value={query}
        autoCorrect={false}
        returnKeyType="search"
        onChangeText={setQuery}
      />
      {codes.length === 0 ? (
        <Text role="alert" color="secondary">
          {t('logbook.weatherCode.noResults')}
        </Text>
      ) : (
        <Card isList role="radiogroup" aria-label={title}>
          {query === '' && (
            <ListRow
              icon={CircleDashed}
              title={t('logbook.weatherCode.none')}
              isSelected={selectedCode === null}
              onPress={() => onSelect(null)}
            />
          )}
          {codes.map((code) => (
            <ListRow
              key={code}
              icon={WEATHER_GLYPHS[getWeatherKind(code)]}
              title={formatWeatherCode(code)}
              subtitle={t('logbook.weatherCode.code', { code })}
              isSelected={code === selectedCode}
              onPress={() => onSelect(code)}
            />
          ))}
        </Card>
      )}
    </ModalScreen>
  );
}
