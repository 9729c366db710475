import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch, type Control } from 'react-hook-form';

import type { NewTopicRequest } from '@/api/generated/types.gen';

import { getNewTopicError, topicSchema } from './profile-schema';

export interface TopicForm {
  control: Control<{ label: string }>;
  /** True while the "Add topic" field holds text that was not added. */
  hasTypedLabel: boolean;
  /** Resolves to false, and shows the reason under the field, if the label was not added. */
  addTypedLabel(): Promise<boolean>;
}

export function useTopicForm(
  topics: NewTopicRequest[],
  onAdd: (topic: NewTopicRequest) => void,
): TopicForm {
  const schema = topicSchema.superRefine(({ label }, context) => {
    const message = getNewTopicError(topics, label);
    if (message) context.addIssue({ code: 'custom', path: ['label'], message });
  });
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { label: '' },
  });
  const typedLabel = useWatch({ control, name: 'label' });

  async function addTypedLabel(): Promise<boolean> {
    let isAdded = false;
    await handleSubmit(({ label }) => {
      onAdd({ label, source: 'custom' });
      isAdded = true;
    })();
    // Resetting inside the handler would leave the form submitted, and validating each keystroke.
    if (isAdded) reset();
    return isAdded;
  }

  return { control, hasTypedLabel: typedLabel.trim() !== '', addTypedLabel };
}
