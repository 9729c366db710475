import type { ReactElement } from 'react';

import { Text, type TextProps } from '@/components/text';

import { splitCaption } from './caption-tags';

/** Shows a caption with its hashtags and mentions coloured, as Instagram does. */
export function CaptionText({ caption, ...props }: TextProps & { caption: string }): ReactElement {
  return (
    <Text {...props}>
      {splitCaption(caption).map(({ text, kind }, index) =>
        kind === 'text' ? (
          text
        ) : (
          <Text key={index} color="infoText">
            {text}
          </Text>
        ),
      )}
    </Text>
  );
}
