export * from './ChoiceField';
export * from './DateField';
export * from './JurisdictionField';
export * from './PinField';
export * from './SearchField';
export * from './SkillsField';
export * from './TextField';
