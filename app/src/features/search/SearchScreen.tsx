import { maxQueryLength, minQueryLength } from '@handrail/contract';
import { useRef, useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { Separator } from '../../ui/Separator';
import { Stack } from '../../ui/Stack';
import { spacing } from '../../ui/theme';
import { GroupedResults } from './GroupedResults';

const debounceMs = 300;

export function SearchScreen(): ReactElement {
  const [text, setText] = useState('');
  const [shownQuery, setShownQuery] = useState('');
  const scrollView = useRef<ScrollView>(null);
  const showQuery = useDebouncedCallback((query: string) => {
    if (query !== shownQuery) scrollView.current?.scrollTo({ y: 0, animated: false });
    setShownQuery(query);
  }, debounceMs);

  function changeText(newText: string): void {
    setText(newText);
    showQuery(newText.trim());
    if (newText.trim().length < minQueryLength) showQuery.flush();
  }

  // The typed query's results are prepared during the debounce, so that its end only has to reveal them.
  const queries = [...new Set([shownQuery, text.trim()])];
  return (
    <Screen scroll={false}>
      <Stack paddingHorizontal="lg" paddingVertical="sm" surface>
        <SearchField
          label="Search the workspace"
          placeholder="Devices, customers, tickets…"
          value={text}
          maxLength={maxQueryLength}
          onChangeText={changeText}
          onSubmitEditing={() => showQuery.flush()}
        />
      </Stack>
      <Separator />
      <ScrollView
        ref={scrollView}
        tabIndex={0}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: spacing.xl }}
      >
        {queries.map((query) => (
          <GroupedResults key={query} query={query} isVisible={query === shownQuery} />
        ))}
      </ScrollView>
    </Screen>
  );
}
