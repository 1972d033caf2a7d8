import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../ui/Card';
import { SectionTitle } from '../ui/SectionTitle';

/** A heading over a card of rows, with a line between each two. */
export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View>
      <SectionTitle title={title} />
      <Card flush>
        {Children.toArray(children).map((row, index) => (
          <View
            key={(row as ReactElement).key}
            className={index > 0 ? 'border-t border-raised' : ''}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}
