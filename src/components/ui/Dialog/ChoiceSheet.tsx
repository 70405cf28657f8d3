import type { IconName } from '../Icon';
import type { Close } from '../Overlays';
import { Group, LinkRow } from '../Rows';
import { Sheet } from '../Sheet';

export interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
  icon: IconName;
}

interface Props<Value> {
  title: string;
  choices: Choice<Value>[];
  close: Close<Value>;
}

export function ChoiceSheet<Value>({ title, choices, close }: Props<Value>) {
  return (
    <Sheet title={title} onClose={close}>
      <Group>
        {choices.map(({ value, ...row }) => (
          <LinkRow key={row.label} {...row} onPress={() => close(value)} />
        ))}
      </Group>
    </Sheet>
  );
}
