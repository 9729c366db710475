import { zodResolver } from '@hookform/resolvers/zod';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/api-error';
import type { NewTopicRequest } from '@/api/generated/types.gen';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { SignOutSheet } from '@/features/account/sign-out-sheet';
import { ExperienceField, IdentityFields } from '@/features/profile/profile-fields';
import { useCreateProfile } from '@/features/profile/profile-queries';
import { experienceSchema, identitySchema } from '@/features/profile/profile-schema';
import { getPhoneTimezone } from '@/features/profile/timezones';
import { TopicPicker } from '@/features/profile/topic-picker';
import { useTopicForm } from '@/features/profile/use-topic-form';

import { OnboardingStep, type StepName } from './onboarding-step';

/** Holds the answers of all three steps, so that going back loses none. */
export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const createProfile = useCreateProfile();
  const [step, setStep] = useState<StepName>('identity');
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  const [identity, setIdentity] = useState({ displayName: '', niche: '' });
  const [topics, setTopics] = useState<NewTopicRequest[]>([]);
  const identityForm = useForm({ resolver: zodResolver(identitySchema), defaultValues: identity });
  const topicForm = useTopicForm(topics, addTopic);
  const experienceForm = useForm({
    resolver: zodResolver(experienceSchema),
    defaultValues: { experienceNotes: '' },
    mode: 'onChange',
  });

  function addTopic(topic: NewTopicRequest): void {
    setTopics((current) => [...current, topic]);
  }

  function removeTopic(topic: NewTopicRequest): void {
    setTopics((current) => current.filter((other) => other !== topic));
  }

  const submitIdentity = identityForm.handleSubmit((values) => {
    setIdentity(values);
    setStep('topics');
  });

  async function submitTopics(): Promise<void> {
    if (!topicForm.hasTypedLabel || (await topicForm.addTypedLabel())) setStep('experience');
  }

  const submitProfile = experienceForm.handleSubmit(({ experienceNotes }) =>
    createProfile.mutate({ ...identity, topics, experienceNotes, timezone: getPhoneTimezone() }),
  );

  if (step === 'identity') {
    return (
      <OnboardingStep
        name={step}
        onBack={() => setIsSignOutOpen(true)}
        footer={<Button label={t('continue')} onPress={submitIdentity} />}>
        <IdentityFields form={identityForm} onSubmit={submitIdentity} />
        <SignOutSheet isOpen={isSignOutOpen} onClose={() => setIsSignOutOpen(false)} />
      </OnboardingStep>
    );
  }

  if (step === 'topics') {
    const count = topics.length + topicForm.typedLabelCount;
    return (
      <OnboardingStep
        name={step}
        onBack={() => setStep('identity')}
        footer={<Button label={t('topics.continue', { count })} onPress={submitTopics} />}>
        <TopicPicker
          niche={identity.niche}
          topics={topics}
          form={topicForm}
          onAdd={addTopic}
          onRemove={removeTopic}
        />
      </OnboardingStep>
    );
  }

  const { error, isPending } = createProfile;
  return (
    <OnboardingStep
      name={step}
      onBack={() => setStep('topics')}
      footer={
        <>
          {error && <Banner icon={CircleAlert} tone="error" message={getErrorMessage(error)} />}
          <Button
            label={error ? t('common:tryAgain') : t('experience.finish')}
            loading={isPending}
            onPress={submitProfile}
          />
        </>
      }>
      <ExperienceField form={experienceForm} />
    </OnboardingStep>
  );
}
