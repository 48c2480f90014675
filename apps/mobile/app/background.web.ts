// A browser has no background tasks, and loading tracking here would delay the sign-in screen.
export {};
