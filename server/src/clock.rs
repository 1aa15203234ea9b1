use chrono::{DateTime, SubsecRound, Utc};

/// The source of the current time. Queries take it as a parameter, never from SQL's `now()`.
pub trait Clock: Send + Sync {
    fn now(&self) -> DateTime<Utc>;
}

pub struct SystemClock;

impl Clock for SystemClock {
    fn now(&self) -> DateTime<Utc> {
        // Milliseconds survive a round trip through both PostgreSQL and JavaScript.
        Utc::now().trunc_subsecs(3)
    }
}
