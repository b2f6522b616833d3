import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';

interface PickerButtonsProps {
  isLocating: boolean;
  onLocate: () => void;
  onPickCenter: () => void;
}

/** Unlike in `ButtonRow`, long labels wrap inside the buttons: a second row would hide the center. */
export function PickerButtons({
  isLocating,
  onLocate,
  onPickCenter,
}: PickerButtonsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="s">
      <View style={styles.button}>
        <Button
          label={t('map.myPosition')}
          icon={LocateFixed}
          isBusy={isLocating}
          onPress={onLocate}
          isCompact
        />
      </View>
      <View style={styles.button}>
        <Button
          label={t('map.pinAtCenter')}
          icon={MapPin}
          variant="primary"
          onPress={onPickCenter}
          isCompact
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
