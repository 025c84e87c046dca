import type {LucideIcon} from 'lucide-react-native';
import {useForm} from 'react-hook-form';

import BenefitList from '@/components/BenefitList';
import Button from '@/components/Button';
import ErrorBanner from '@/components/ErrorBanner';
import Introduction from '@/components/Introduction';
import Screen from '@/components/Screen';
import TextField from '@/components/TextField';
import {useFormSubmit} from '@/hooks/useFormSubmit';

interface Props {
  title: string;
  icon: LucideIcon;
  headline: string;
  message: string;
  benefits: string[];
  /** Where the user finds the pairing code. */
  codeHint: string;
  submitLabel: string;
  onLink(pairingCode: string): Promise<unknown>;
}

/** Introduces an integration and asks for the pairing code from its maker's app. */
export default function LinkScreen({
  title,
  icon,
  headline,
  message,
  benefits,
  codeHint,
  submitLabel,
  onLink,
}: Props) {
  const form = useForm({defaultValues: {pairingCode: ''}});
  const {submit, isSubmitting, error} = useFormSubmit(form, ({pairingCode}) =>
    onLink(pairingCode),
  );
  const footer = (
    <>
      <ErrorBanner error={error} />
      <Button label={submitLabel} isLoading={isSubmitting} onPress={submit} />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <Introduction icon={icon} title={headline} message={message} />
      <TextField
        control={form.control}
        name="pairingCode"
        label="Pairing code"
        hint={codeHint}
        schema="PairingCode"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <BenefitList benefits={benefits} />
    </Screen>
  );
}
