//! Slowlight's HTTP API, background jobs and back office.
//!
//! An entry point builds a [`state::AppState`] from a configuration and its services, then calls
//! [`server::serve_until_shutdown`].

pub mod admin;
pub mod bookings;
pub mod clock;
pub mod config;
pub mod content;
pub mod database;
mod erasure;
pub mod error;
pub mod events;
pub mod extract;
mod health;
pub mod input;
pub mod jobs;
pub mod mail;
pub mod media;
pub mod mentorship;
pub mod offers;
pub mod payments;
pub mod rate_limit;
pub mod router;
pub mod server;
pub mod slots;
pub mod state;
mod static_files;
mod submission;
pub mod telemetry;
