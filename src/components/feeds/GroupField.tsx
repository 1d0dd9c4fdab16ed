import { useSubscriptions } from "../../hooks/feeds/useSubscriptions";
import { MAX_GROUP_NAME_LENGTH } from "../../services/feeds/feedGroups";
import { Chip } from "../Chip";
import { Row } from "../Flex";
import { TextField } from "../TextField";

type GroupFieldProps = { groupName: string; onChange: (groupName: string) => void };

/** Takes a new group's name, and offers the existing groups. */
export function GroupField({ groupName, onChange }: GroupFieldProps) {
  const groups = useSubscriptions().data?.groups ?? [];
  const chips = groups.map(({ name }) => (
    <Chip
      key={name}
      label={name}
      isSelected={name === groupName}
      onPress={() => onChange(name === groupName ? "" : name)}
    />
  ));
  return (
    <TextField
      label="Group (optional)"
      placeholder="No group"
      value={groupName}
      onChangeText={onChange}
      maxLength={MAX_GROUP_NAME_LENGTH}
      accessory={
        chips.length > 0 && (
          <Row gap="xs" isWrapping>
            {chips}
          </Row>
        )
      }
    />
  );
}
