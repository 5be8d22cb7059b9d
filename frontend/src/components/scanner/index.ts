export * from './LabelScanner';
