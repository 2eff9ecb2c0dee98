import type { Icon } from '../../components/ui/Glyph';

export type Destination = {
  icon: Icon;
  label: string;
  count?: number;
  open: () => void;
};
