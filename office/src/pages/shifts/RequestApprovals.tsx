export const RequestApprovals: (props: {
  kind: 'take' | 'release';
}) => null = () => null;
