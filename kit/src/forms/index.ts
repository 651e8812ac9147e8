export {
  FormChipGroup,
  FormMultiChipGroup,
  FormStarInput,
  FormStepper,
  FormSwitch,
} from './choice-fields';
export { FormScreen } from './form-screen';
export { FormSheet } from './form-sheet';
export { SubmitButton } from './submit-button';
export { FormNumberField, FormTextField } from './text-fields';
export { useAppForm, type AppForm } from './use-app-form';
export { useFieldProps, type ControlProps } from './use-field-props';
export { useDiscardGuard } from './use-unsaved-changes-guard';
