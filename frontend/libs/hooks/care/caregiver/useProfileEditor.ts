import { caregiverChanges } from '@dodam/domain/schemas/care/applications';
import { useWatch } from 'react-hook-form';
import { useApiForm } from '../../useApiForm';
import { useLeaveAfterSave } from '../../useLeaveGuard';
import { useChangeCaregiver, type CaregiverChanges } from './useMyCaregiver';

/** A screen's form over some of the profile's fields. It asks before dropping a change, and leaves after a save. */
export function useProfileEditor(fields: CaregiverChanges, savedNote: string) {
  const change = useChangeCaregiver();
  const form = useApiForm(caregiverChanges, fields);
  const leave = useLeaveAfterSave(form.formState.isDirty);
  const [slots = [], daysOff = []] = useWatch({ control: form.control, name: ['slots', 'daysOff'] });

  const save = form.submit(async (values) => {
    await change(values);
    leave(savedNote);
  });

  return { form, slots, daysOff, save };
}
