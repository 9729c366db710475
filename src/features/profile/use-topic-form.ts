import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { z } from 'zod';

import type { NewTopicRequest } from '@/api/generated/types.gen';

import { createNewLabelsSchema, splitTopicList } from './profile-schema';

export interface TopicForm {
  control: Control<{ label: string }, unknown, { label: string[] }>;
  /** True while the "Add topic" field holds text that was not added. */
  hasTypedLabel: boolean;
  /** More than 1 if the field holds a list. */
  typedLabelCount: number;
  /** Resolves to false, and shows the reason under the field, if the label was not added. */
  addTypedLabel(): Promise<boolean>;
}

export function useTopicForm(
  topics: NewTopicRequest[],
  onAdd: (topic: NewTopicRequest) => void,
): TopicForm {
  const schema = z.object({ label: createNewLabelsSchema(topics) });
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { label: '' },
  });
  const typedLabel = useWatch({ control, name: 'label' });

  async function addTypedLabel(): Promise<boolean> {
    let isAdded = false;
    await handleSubmit(({ label: labels }) => {
      labels.forEach((label) => onAdd({ label, source: 'custom' }));
      isAdded = true;
    })();
    // Resetting inside the handler would leave the form submitted, and validating each keystroke.
    if (isAdded) reset();
    return isAdded;
  }

  const typedLabelCount = splitTopicList(typedLabel).length;
  return { control, hasTypedLabel: typedLabelCount > 0, typedLabelCount, addTypedLabel };
}
