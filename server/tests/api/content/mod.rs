//! Tests of the content API and of media.
