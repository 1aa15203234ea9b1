export { BookingScreen as default } from "@/screens/coaching/booking/BookingScreen";
