import { Button } from '@/shared/components';

import type { CodeForm } from '../hooks/useCodeForm';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { SuggestionBar } from './SuggestionBar';

export function CodeFormFooter({ form }: { form: CodeForm }) {
  const { isShort } = useLayoutSize();
  const joinButton = (
    <Button
      label="Join"
      disabled={!form.canJoin}
      isLoading={form.isJoining}
      onPress={() => void form.joinRoom()}
    />
  );
  const suggestionBar = <SuggestionBar words={form.suggestions} onSelect={form.selectSuggestion} />;

  // A short screen has space for only one row above the keyboard.
  if (isShort) return form.suggestions.length > 0 ? suggestionBar : joinButton;

  return (
    <>
      {suggestionBar}
      {joinButton}
    </>
  );
}
