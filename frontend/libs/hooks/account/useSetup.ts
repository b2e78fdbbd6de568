import { termsNeeded } from '@dodam/domain/refusals/account';
import { profileInput } from '@dodam/domain/schemas/account/users';
import { says } from '@dodam/domain/schemas/issues';
import { useRef } from 'react';
import { useApiForm } from '../useApiForm';
import { useSaveChild, type ChildValues } from './useChildren';
import { useSaveProfile } from './useProfile';

const setupInput = profileInput.refine(
  ({ acceptTerms }) => acceptTerms,
  says(termsNeeded().sentence, 'acceptTerms'),
);

/** The profile form of the three steps. Nothing is stored until the last one. */
export function useSetup() {
  const form = useApiForm(setupInput, {
    nickname: '',
    stage: 'newborn',
    neighborhoodId: '',
    acceptTerms: false,
    acceptMarketing: false,
  });
  const saveChild = useSaveChild();
  const saveProfile = useSaveProfile();
  const childId = useRef<string>(undefined);

  // The child goes first, since saving the profile ends the setup. A second try changes that child and adds no other.
  const finish = (child: ChildValues | undefined) =>
    form.submit(async (body) => {
      if (child) childId.current = (await saveChild(child, childId.current)).id;
      await saveProfile.mutateAsync({ body });
    })();

  return { form, finish };
}
