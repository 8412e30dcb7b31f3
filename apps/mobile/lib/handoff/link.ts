import { resolveBookingLink, type Offer } from '@fpt/core/itineraries';
import { API_URL } from '@/lib/api/address';

export const bookingLinkOf = (offer: Offer) => resolveBookingLink(offer.booking_url, API_URL);
