import type { RootScreenProps } from '@/navigation/routes';
import { MAX_PASSCODE_ATTEMPTS } from '@/services';
import { ListRow, ListSection, Screen } from '@/shared/components';

import { IllustratedHeader } from '../components/IllustratedHeader';

export function PasscodeOptionsScreen({ navigation }: RootScreenProps<'PasscodeOptions'>) {
  return (
    <Screen gutter="settings" onBack={() => navigation.goBack()}>
      <IllustratedHeader
        icon="lock-closed-outline"
        title="Your passcode is on"
        description="It encrypts your history on this phone."
      />
      <ListSection
        footer={`Both need your current passcode. After ${MAX_PASSCODE_ATTEMPTS} wrong attempts, this phone erases the conversation.`}
      >
        <ListRow
          icon="keypad"
          label="Change passcode"
          onPress={() => navigation.navigate('ChangePasscode')}
        />
        <ListRow
          icon="lock-open-outline"
          label="Remove passcode"
          isDestructive
          onPress={() => navigation.navigate('RemovePasscode')}
        />
      </ListSection>
    </Screen>
  );
}
