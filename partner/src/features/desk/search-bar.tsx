import { Button, Row, SCREEN_PADDING, SearchField, Stack } from '@chef-hire/kit/ui';
import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

interface SearchBarProps {
  label: string;
  /** Called on submit, and with empty text when the field is cleared. */
  onSearch: (text: string) => void;
}

export function SearchBar({ label, onSearch }: SearchBarProps): ReactNode {
  const [text, setText] = useState('');
  const fieldRef = useRef<TextInput>(null);

  function submitSearch(): void {
    const searchText = text.trim();
    onSearch(searchText);
    if (searchText === '') fieldRef.current?.focus();
  }

  function changeText(nextText: string): void {
    setText(nextText);
    if (nextText === '') onSearch('');
  }

  return (
    <Row paddingHorizontal={SCREEN_PADDING} paddingVertical={8}>
      <Stack grow>
        <SearchField
          ref={fieldRef}
          label={label}
          value={text}
          onChangeText={changeText}
          onSubmitEditing={submitSearch}
        />
      </Stack>
      <Button label="Find" variant="secondary" size="small" onPress={submitSearch} />
    </Row>
  );
}
