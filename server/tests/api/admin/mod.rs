//! Tests of the back office.

mod access;
mod applications;
mod bookings;
mod calendar;
mod commands;
mod content;
mod dashboard;
mod days_off;
mod settings;
mod sign_in;
mod support;
