import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { splitByMatches } from '@/domain/patient/patientSearch';

/** Highlights the matches of `searchText`. It must be a child of a text component. */
export function MatchedText({ text, searchText }: { text: string; searchText: string }): ReactNode {
  return splitByMatches(text, searchText).map((segment, index) =>
    segment.isMatch ? (
      <Text key={index} className="bg-primarySoft text-primary">
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
}
