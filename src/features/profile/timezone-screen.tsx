import { useQuery } from '@tanstack/react-query';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Timezone } from '@/api/generated/types.gen';
import { useApi } from '@/api/use-api';
import { CheckMark } from '@/components/check-mark';
import { EmptyState } from '@/components/empty-state';
import { ErrorState } from '@/components/error-state';
import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { Skeleton } from '@/components/skeleton';
import { TextField } from '@/components/text-field';
import { useShowToast } from '@/components/toast';
import { CONTROL_HEIGHT, RADIUS, SCREEN_MARGIN, SPACING } from '@/theme/tokens';
import { goBack } from '@/utils/go-back';

import { getTimezoneCity, searchTimezones } from './timezones';
import { useTimezoneChoice } from './use-timezone-choice';

export function TimezoneScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const api = useApi();
  const showToast = useShowToast();
  const insets = useSafeAreaInsets();
  const { profileTimezone, phoneTimezone, chooseTimezone } = useTimezoneChoice();
  const [searchText, setSearchText] = useState('');
  const query = useQuery({
    queryKey: ['timezones'],
    queryFn: async () => (await api.get<Timezone[]>('/timezones')).data,
  });

  function selectTimezone(timezone: string): void {
    chooseTimezone(timezone);
    showToast({ message: t('timezone.updated', { city: getTimezoneCity(timezone) }) });
    goBack();
  }

  function renderRow(timezone: string, description: string): ReactElement {
    return (
      <ListRow
        label={getTimezoneCity(timezone)}
        description={description}
        trailing={timezone === profileTimezone ? <CheckMark checked /> : null}
        onPress={() => selectTimezone(timezone)}
      />
    );
  }

  function renderEmptyList(): ReactElement {
    if (query.data) {
      return (
        <EmptyState
          icon={Search}
          title={t('timezone.noResults')}
          message={t('timezone.noResultsHint')}
        />
      );
    }
    if (!query.isFetching) return <ErrorState error={query.error} onRetry={query.refetch} />;
    return (
      <View style={styles.section}>
        {[0, 1, 2, 3].map((index) => (
          <Skeleton key={index} height={CONTROL_HEIGHT} radius={RADIUS.button} />
        ))}
      </View>
    );
  }

  const shortcutRows = (
    <>
      {profileTimezone !== phoneTimezone && renderRow(profileTimezone, t('timezone.current'))}
      {renderRow(phoneTimezone, t('timezone.phone'))}
    </>
  );

  return (
    <Screen scrollable={false} header={<ScreenHeader title={t('timezone.title')} />}>
      <View style={styles.section}>
        <TextField
          label={t('timezone.search')}
          hideLabel
          placeholder={t('timezone.search')}
          icon={Search}
          value={searchText}
          onChangeText={setSearchText}
          autoCorrect={false}
          returnKeyType="search"
        />
      </View>
      <FlatList
        data={searchTimezones(query.data ?? [], searchText)}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => renderRow(item.name, item.country)}
        ListHeaderComponent={searchText ? null : shortcutRows}
        ListEmptyComponent={renderEmptyList()}
        initialNumToRender={14}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
});
