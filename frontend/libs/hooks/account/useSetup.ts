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
  const childIds = useRef<string[]>([]);

  // Children go first, since saving the profile ends the setup. A second try changes them and adds none twice.
  const finish = (children: ChildValues[]) =>
    form.submit(async (body) => {
      for (const [place, child] of children.entries())
        childIds.current[place] = (await saveChild(child, childIds.current[place])).id;
      await saveProfile.mutateAsync({ body });
    })();

  return { form, finish };
}
