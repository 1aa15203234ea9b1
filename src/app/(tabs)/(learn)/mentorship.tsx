export { MentorshipScreen as default } from "@/screens/coaching/mentorship/MentorshipScreen";
