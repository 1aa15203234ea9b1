//! Black-box tests over HTTP and real PostgreSQL, in one binary so that they link once.

mod admin;
mod coaching;
mod content;
mod events;
mod http;
mod openapi;
mod production;
mod support;
