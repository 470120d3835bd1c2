import type { RootScreenProps } from '@/navigation/routes';
import { FeatureRow, Screen } from '@/shared/components';

import { EraseButton } from '../components/EraseButton';
import { FeatureList } from '../components/FeatureList';
import { IllustratedHeader } from '../components/IllustratedHeader';

export function ForgotPasscodeScreen({ navigation }: RootScreenProps<'ForgotPasscode'>) {
  return (
    <Screen onBack={() => navigation.goBack()} footer={<EraseButton variant="danger" />}>
      <IllustratedHeader
        icon="key-outline"
        title="Forgot your passcode?"
        description="Nobody can reset it, not even us. Without it, all you can do is start over."
      />
      <FeatureList>
        <FeatureRow
          icon="flame-outline"
          tone="danger"
          title="Your copy is erased"
          description="It can't be brought back."
        />
        <FeatureRow
          icon="people-outline"
          title="Your pairing ends"
          description="Your person keeps their copy."
        />
        <FeatureRow
          icon="refresh-outline"
          title="You can pair again"
          description="It starts from nothing."
        />
      </FeatureList>
    </Screen>
  );
}
