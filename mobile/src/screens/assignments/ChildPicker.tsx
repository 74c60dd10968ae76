import type { AssignedChild } from "@lullakin/contract";
import type { ReactNode } from "react";
import { Chip } from "../../components/Choices";
import { FieldFrame, type FieldFrameProps } from "../../components/Field";
import { Row } from "../../components/Layout";

interface Props extends FieldFrameProps {
  options: AssignedChild[];
  value: string[];
  onChange: (childIds: string[]) => void;
}

export function ChildPicker({ options, value, onChange, ...frame }: Props): ReactNode {
  function toggleChild(childId: string): void {
    onChange(value.includes(childId) ? value.filter((id) => id !== childId) : [...value, childId]);
  }

  return (
    <FieldFrame {...frame}>
      <Row wrap gap="sm" role="group" aria-label={frame.label}>
        {options.map(({ id, name }) => (
          <Chip key={id} role="checkbox" label={name} chosen={value.includes(id)} onPress={() => toggleChild(id)} />
        ))}
      </Row>
    </FieldFrame>
  );
}
