export {
  FormChipGroup,
  FormMultiChipGroup,
  FormStarInput,
  FormStepper,
  FormSwitch,
} from './choice-fields';
export type { ControlProps } from './control-props';
export { FormScreen } from './form-screen';
export { FormSheet } from './form-sheet';
export { SubmitButton } from './submit-button';
export { FormNumberField, FormTextField } from './text-fields';
export { useAppForm, type AppForm } from './use-app-form';
export { useDiscardGuard } from './use-unsaved-changes-guard';
