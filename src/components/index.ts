export * from './AppText';
export * from './Avatar';
export * from './Button';
export * from './CountBadge';
export * from './Icon';
export * from './IconButton';
export * from './Stack';
export * from './Touchable';
