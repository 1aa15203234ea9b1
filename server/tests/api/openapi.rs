use std::{env, fs};

use slowlight_server::router::create_openapi_document;

const PATH: &str = concat!(env!("CARGO_MANIFEST_DIR"), "/openapi.json");

#[test]
fn committed_document_matches_the_routes() {
    let expected = create_openapi_document().to_pretty_json().unwrap() + "\n";
    if env::var_os("UPDATE_OPENAPI").is_some() {
        fs::write(PATH, &expected).unwrap();
    }

    assert!(
        fs::read_to_string(PATH).unwrap() == expected,
        "openapi.json is out of date: run `UPDATE_OPENAPI=1 cargo test openapi`, then `npm run generate:api`"
    );
}
