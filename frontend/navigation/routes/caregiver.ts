import type { Routes } from '../route';

export type CaregiverRoutes = {
  CaregiverHome: undefined;
  CaregiverApplication: undefined;
  CaregiverOffer: undefined;
  CaregiverHours: undefined;
  CaregiverDaysOff: undefined;
  CaregiverSchedule: undefined;
  Earnings: undefined;
  EarningsSessions: undefined;
  Payouts: undefined;
  Payout: { id: string };
  PayoutAccount: undefined;
  AdminCaregivers: undefined;
  AdminCaregiver: { userId: string };
  AdminCareProblems: undefined;
  AdminBookings: { userId?: string } | undefined;
  AdminBooking: { id: string };
  AdminPayouts: { status?: string } | undefined;
};

export const caregiverRoutes: Routes<CaregiverRoutes> = {
  CaregiverHome: { path: 'caregiver', load: () => import('@/screens/care/caregiver/HomeScreen') },
  CaregiverApplication: {
    path: 'caregiver/apply',
    load: () => import('@/screens/care/caregiver/ApplicationScreen'),
  },
  CaregiverOffer: { path: 'caregiver/profile', load: () => import('@/screens/care/caregiver/OfferScreen') },
  CaregiverHours: { path: 'caregiver/hours', load: () => import('@/screens/care/caregiver/HoursScreen') },
  CaregiverDaysOff: {
    path: 'caregiver/days-off',
    load: () => import('@/screens/care/caregiver/DaysOffScreen'),
  },
  CaregiverSchedule: {
    path: 'caregiver/schedule',
    load: () => import('@/screens/care/caregiver/ScheduleScreen'),
  },
  Earnings: { path: 'earnings', load: () => import('@/screens/care/caregiver/EarningsScreen') },
  EarningsSessions: {
    path: 'earnings/sessions',
    load: () => import('@/screens/care/caregiver/SessionsScreen'),
  },
  Payouts: { path: 'earnings/payouts', load: () => import('@/screens/care/caregiver/PayoutsScreen') },
  Payout: { path: 'earnings/payouts/:id', load: () => import('@/screens/care/caregiver/PayoutScreen') },
  PayoutAccount: {
    path: 'earnings/account',
    load: () => import('@/screens/care/caregiver/PayoutAccountScreen'),
  },
  AdminCaregivers: {
    path: 'admin/caregivers',
    load: () => import('@/screens/admin/care/CaregiverQueueScreen'),
  },
  AdminCaregiver: {
    path: 'admin/caregivers/:userId',
    load: () => import('@/screens/admin/care/CaregiverRecordScreen'),
  },
  AdminCareProblems: { path: 'admin/problems', load: () => import('@/screens/admin/care/ProblemsScreen') },
  AdminBookings: { path: 'admin/bookings', load: () => import('@/screens/admin/care/AllBookingsScreen') },
  AdminBooking: { path: 'admin/bookings/:id', load: () => import('@/screens/admin/care/AnyBookingScreen') },
  AdminPayouts: { path: 'admin/payouts', load: () => import('@/screens/admin/care/AllPayoutsScreen') },
};
