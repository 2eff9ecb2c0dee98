import type { ItemKind } from '@rotalight/core/profile/itemKinds';
import Award from 'react-native-feather/icons/Award';
import BookOpen from 'react-native-feather/icons/BookOpen';
import Briefcase from 'react-native-feather/icons/Briefcase';
import Globe from 'react-native-feather/icons/Globe';
import Tool from 'react-native-feather/icons/Tool';
import type { Icon } from '../ui/Glyph';

export const itemIcons: Record<ItemKind, Icon> = {
  experience: Briefcase,
  qualification: Award,
  skill: Tool,
  result: BookOpen,
  language: Globe,
};
