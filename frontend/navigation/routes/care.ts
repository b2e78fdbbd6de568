import type { CareWish } from '@/libs/utils/careTime';
import type { Routes } from '../route';

export type CareRoutes = {
  Caregiver: { id: string } & CareWish;
  CaregiverReviews: { id: string };
  SavedCaregivers: undefined;
  /** `ids` names one to three caregivers, comma-separated. */
  BookingRequest: { ids: string } & CareWish;
  Bookings: { as?: 'parent' | 'caregiver' } | undefined;
  Booking: { id: string };
  BookingMessages: { id: string };
  CareSheet: { id: string };
  AskOthers: { id: string };
};

export const careRoutes: Routes<CareRoutes> = {
  Caregiver: { path: 'caregivers/:id', load: () => import('@/screens/care/CaregiverScreen') },
  CaregiverReviews: {
    path: 'caregivers/:id/reviews',
    load: () => import('@/screens/care/CaregiverReviewsScreen'),
  },
  SavedCaregivers: { path: 'saved-caregivers', load: () => import('@/screens/care/SavedCaregiversScreen') },
  BookingRequest: {
    path: 'caregivers/:ids/request',
    load: () => import('@/screens/care/BookingRequestScreen'),
  },
  Bookings: { path: 'bookings', load: () => import('@/screens/care/BookingsScreen') },
  Booking: { path: 'bookings/:id', load: () => import('@/screens/care/BookingScreen') },
  BookingMessages: { path: 'bookings/:id/messages', load: () => import('@/screens/care/MessagesScreen') },
  CareSheet: { path: 'bookings/:id/care-card', load: () => import('@/screens/care/CareSheetScreen') },
  AskOthers: { path: 'bookings/:id/others', load: () => import('@/screens/care/AskOthersScreen') },
};
