import type { Routes } from '../route';

export type FamilyRoutes = {
  Profile: undefined;
  Child: { id: string };
  CareCard: { id: string };
  Addresses: undefined;
  Settings: undefined;
  NoticeSettings: undefined;
  Policy: { name: string };
  DeleteAccount: undefined;
};

export const familyRoutes: Routes<FamilyRoutes> = {
  Profile: { path: 'profile', load: () => import('@/screens/family/ProfileScreen') },
  Child: { path: 'children/:id', load: () => import('@/screens/family/ChildScreen') },
  CareCard: { path: 'children/:id/care-card', load: () => import('@/screens/family/CareCardScreen') },
  Addresses: { path: 'addresses', load: () => import('@/screens/family/AddressesScreen') },
  Settings: { path: 'settings', load: () => import('@/screens/family/SettingsScreen') },
  NoticeSettings: {
    path: 'settings/notifications',
    load: () => import('@/screens/family/NoticeSettingsScreen'),
  },
  Policy: { path: 'policies/:name', load: () => import('@/screens/family/PolicyScreen') },
  DeleteAccount: { path: 'settings/delete', load: () => import('@/screens/family/DeleteAccountScreen') },
};
