{#- Mail clients drop stylesheets and most layout properties, so this uses tables and inline styles. -#}
{%- let label_style = "margin:24px 0 8px;font-size:11px;font-weight:600;letter-spacing:1px;text-transform:uppercase;color:#aaaaaa" -%}
<!doctype html>
<html lang="en">
<head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="dark">
    <title>{{ draft.subject }}</title>
</head>
<body style="margin:0;background:#111111">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" bgcolor="#111111">
<tr><td align="center" style="padding:32px 16px">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0"
    style="max-width:520px;font:15px/1.5 Inter,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;color:#ffffff">
    <tr><td style="padding:0 4px 16px;font-size:12px;font-weight:600;letter-spacing:3px;color:#00aaff">SLOWLIGHT</td></tr>
    <tr><td bgcolor="#17181a" style="padding:24px;border:1px solid #252730;border-radius:16px;word-break:break-word">
        <h1 style="margin:0;font-size:24px;line-height:1.25">{{ draft.heading }}</h1>
        {%- for paragraph in draft.paragraphs %}
        <p style="margin:12px 0 0;color:#aaaaaa">{{ paragraph }}</p>
        {%- endfor %}

        {%- if !draft.details.is_empty() %}
        <table width="100%" cellpadding="0" cellspacing="0"
            style="margin-top:20px;border-top:1px solid #252730;font-size:15px;color:#ffffff">
            {%- for detail in draft.details %}
            <tr>
                <th scope="row" align="left" valign="top"
                    style="padding:12px 16px 12px 0;border-bottom:1px solid #252730;font-weight:400;white-space:nowrap;color:#aaaaaa">{{ detail.label }}</th>
                <td align="right" style="padding:12px 0;border-bottom:1px solid #252730">{{ detail.value }}</td>
            </tr>
            {%- endfor %}
        </table>
        {%- endif %}

        {%- if let Some(quotation) = draft.quotation %}
        <h2 style="{{ label_style }}">{{ quotation.label }}</h2>
        <p style="margin:0;padding:14px 16px;background:#212224;border-radius:12px">
            {%- for line in quotation.value.lines() %}{{ line }}<br>{% endfor -%}
        </p>
        {%- endif %}

        {%- if let Some(button) = draft.button %}
        <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin-top:24px">
            <tr><td align="center" bgcolor="#0074e0" style="border-radius:12px">
                <a href="{{ button.value }}"
                    style="display:block;padding:14px;font-size:15px;font-weight:600;color:#ffffff;text-decoration:none">{{ button.label }}</a>
            </td></tr>
        </table>
        {%- endif %}

        {%- if !draft.checklist.is_empty() %}
        <h2 style="{{ label_style }}">Before we meet</h2>
        <ul style="margin:0;padding-left:20px">
            {%- for label in draft.checklist %}
            <li style="margin-top:6px">{{ label }}</li>
            {%- endfor %}
        </ul>
        {%- endif %}
    </td></tr>
    <tr><td align="center" style="padding:8px 16px 0;font-size:13px;color:#aaaaaa">
        {%- if let Some(footnote) = draft.footnote %}
        <p style="margin:12px 0 0">{{ footnote }}</p>
        {%- endif %}
        {%- if let Some(link) = draft.footer_link %}
        <a href="{{ link.value }}"
            style="display:inline-block;padding:12px;font-size:15px;color:#00aaff;text-decoration:none">{{ link.label }}</a>
        {%- endif %}
    </td></tr>
</table>
</td></tr>
</table>
</body>
</html>
