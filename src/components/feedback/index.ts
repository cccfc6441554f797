export * from './Banner';
export * from './EmptyState';
export * from './Skeleton';
export * from './SkeletonRows';
export * from './SlowState';
export * from './Snackbar';
export * from './Spinner';
