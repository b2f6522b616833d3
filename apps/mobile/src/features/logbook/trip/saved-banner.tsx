import { useNavigation } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useRouteParams } from '../../../services/navigation';
import { Banner } from '../../../ui/banner';

const VISIBLE_DURATION_MS = 5000;

type SavedParams = { saved?: string };

/** Confirms a save, because the entry's row may be far down the list. The editor sets `saved`. */
export function SavedBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<{ setParams: (params: SavedParams) => void }>();
  const isVisible = useRouteParams<SavedParams>().saved === 'true';

  useEffect(() => {
    if (!isVisible) return;
    const timer = setTimeout(() => navigation.setParams({ saved: undefined }), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isVisible, navigation]);

  return isVisible && <Banner tone="success" message={t('logbook.trip.entrySaved')} />;
}
