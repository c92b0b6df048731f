import { z } from 'zod';

export const SEATING_TIMES = [
  '5:30 PM',
  '6:00 PM',
  '6:30 PM',
  '7:00 PM',
  '7:30 PM',
  '8:00 PM',
  '8:30 PM',
  '9:00 PM',
  '9:30 PM',
];
export const TAKEN_TIMES = ['6:30 PM', '7:30 PM'];
export const MAX_GUEST_COUNT = 8;

export const tableSchema = z.object({
  guestCount: z.coerce.number().int().min(1).max(MAX_GUEST_COUNT),
  date: z.iso.date(),
  time: z.string().refine((time) => SEATING_TIMES.includes(time) && !TAKEN_TIMES.includes(time)),
});

export const reservationSchema = tableSchema.extend({
  name: z.string().trim().min(1),
  email: z.email(),
  phone: z.string().trim().min(1),
});

export type Table = z.infer<typeof tableSchema>;
export type Reservation = z.infer<typeof reservationSchema>;
export type Booking = Reservation & { reference: string; depositMinor: number };
