//! Black-box tests over HTTP and real PostgreSQL, in one binary so that they link once.

mod admin;
mod content;
mod events;
mod http;
mod openapi;
mod support;
