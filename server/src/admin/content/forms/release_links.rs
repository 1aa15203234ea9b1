//! A release's links are typed one to a line: a URL, after an optional service name.

use url::Url;

use crate::{
    admin::values::parse_lines,
    content::release::ReleaseLink,
    input::{HttpUrl, InvalidValue},
};

/// Each domain precedes any that it ends with.
const SERVICES_BY_DOMAIN: [(&str, &str); 10] = [
    ("bandcamp.com", "Bandcamp"),
    ("spotify.com", "Spotify"),
    ("music.apple.com", "Apple Music"),
    ("music.youtube.com", "YouTube Music"),
    ("youtube.com", "YouTube"),
    ("youtu.be", "YouTube"),
    ("soundcloud.com", "SoundCloud"),
    ("tidal.com", "Tidal"),
    ("deezer.com", "Deezer"),
    ("qobuz.com", "Qobuz"),
];

pub fn format_links(links: &[ReleaseLink]) -> String {
    links.iter().map(|link| format!("{} {}", link.service, link.url)).collect::<Vec<_>>().join("\n")
}

pub fn parse_links(text: &str) -> Result<Vec<ReleaseLink>, InvalidValue> {
    parse_lines(text.lines(), parse_link)
}

fn parse_link(line: &str) -> Result<ReleaseLink, InvalidValue> {
    let (name, url) = line.rsplit_once(char::is_whitespace).unwrap_or(("", line));
    let url: HttpUrl = url.parse()?;
    let service = match name.trim_end_matches([' ', '\t', ':', ',', '-', '–', '|']) {
        "" => infer_service_name(&url).parse()?,
        name if name.contains("://") => return Err(InvalidValue::new("Put each link on a line of its own.")),
        name => name.parse()?,
    };
    Ok(ReleaseLink { service, url })
}

/// Falls back to the host name.
fn infer_service_name(url: &HttpUrl) -> String {
    let url = Url::parse(url.as_str()).ok();
    let host = url.as_ref().and_then(Url::host_str).unwrap_or_default().trim_start_matches("www.");
    let service = SERVICES_BY_DOMAIN.iter().find(|(domain, _)| format!(".{host}").ends_with(&format!(".{domain}")));
    service.map_or(host, |(_, name)| name).to_owned()
}

#[cfg(test)]
mod tests {
    use super::*;

    fn parse_service_names(text: &str) -> Vec<String> {
        parse_links(text).unwrap().iter().map(|link| link.service.to_string()).collect()
    }

    #[test]
    fn typed_name_is_kept_without_its_separator() {
        let text = "Vinyl shop: example.com/lp\r\n\r\nTape – https://example.com/mc\nCD\thttps://example.com/cd";
        assert_eq!(parse_service_names(text), ["Vinyl shop", "Tape", "CD"]);
    }

    #[test]
    fn bare_link_is_named_after_its_service_or_host() {
        let text = "https://artist.bandcamp.com/album/a\nmusic.youtube.com/playlist\nhttps://www.example.com/a";
        assert_eq!(parse_service_names(text), ["Bandcamp", "YouTube Music", "example.com"]);
    }

    #[test]
    fn link_that_is_not_http_is_refused_with_its_line_number() {
        let error = parse_links("example.com\nShop javascript:alert(1)").unwrap_err();
        assert!(error.to_string().starts_with("Line 2: Enter a web link"));
    }

    #[test]
    fn two_links_on_one_line_are_refused() {
        assert!(parse_links("https://example.com/a https://example.com/b").is_err());
    }
}
