import { Button, Row, SCREEN_PADDING, SearchField, Stack } from '@chef-hire/kit/ui';
import { useState, type ReactNode } from 'react';

interface SearchBarProps {
  label: string;
  /** Called on submit, and with empty text when the field is cleared. */
  onSearch: (text: string) => void;
}

export function SearchBar({ label, onSearch }: SearchBarProps): ReactNode {
  const [text, setText] = useState('');
  const submitSearch = (): void => onSearch(text.trim());

  function changeText(nextText: string): void {
    setText(nextText);
    if (nextText === '') onSearch('');
  }

  return (
    <Row paddingHorizontal={SCREEN_PADDING} paddingVertical={8}>
      <Stack grow>
        <SearchField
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
