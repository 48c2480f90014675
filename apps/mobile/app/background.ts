// The system can wake the app with no screen, so the location task is defined as the bundle loads.
import "@/features/tracking";
