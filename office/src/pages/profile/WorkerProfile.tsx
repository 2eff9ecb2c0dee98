export const WorkerProfile: (props: { userId: string }) => null = () => null;
